<?xml version="1.0" encoding="utf-8"?>
<!-- The house of assets/logo.svg. Android uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
    <group android:translateX="-10" android:translateY="-9">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M32,12L52,31H46V50H18V31H12Z M32,27Q33.5,35.5 42,37Q33.5,38.5 32,47Q30.5,38.5 22,37Q30.5,35.5 32,27Z" />
    </group>
</vector>
