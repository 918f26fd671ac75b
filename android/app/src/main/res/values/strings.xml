<resources>
    <string name="app_name">Nitida</string>
</resources>
