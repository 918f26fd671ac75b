<resources>
    <color name="primary">#6AA5FB</color>
    <color name="background">#11141D</color>
</resources>
