<?xml version="1.0" encoding="utf-8"?>
<!-- The house of assets/logo.svg, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M32,12L52,31H46V50H18V31H12Z M32,27Q33.5,35.5 42,37Q33.5,38.5 32,47Q30.5,38.5 22,37Q30.5,35.5 32,27Z" />
    </group>
</vector>
