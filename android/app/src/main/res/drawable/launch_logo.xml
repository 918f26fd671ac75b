<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg, with the padding that the Android 12 splash screen expects. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="192"
    android:viewportHeight="192">
    <group android:translateX="64" android:translateY="64">
        <path
            android:fillColor="@color/brand"
            android:pathData="M16,0H48A16,16 0 0 1 64,16V48A16,16 0 0 1 48,64H16A16,16 0 0 1 0,48V16A16,16 0 0 1 16,0Z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M32,12L52,31H46V50H18V31H12Z M32,27Q33.5,35.5 42,37Q33.5,38.5 32,47Q30.5,38.5 22,37Q30.5,35.5 32,27Z" />
    </group>
</vector>
