<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg, scaled into the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.05"
        android:scaleY="1.05"
        android:translateX="28.8"
        android:translateY="28.8">
        <path
            android:fillColor="#f1c74b"
            android:pathData="M11,5 h26 l8,12 a7,7 0 0 1 -14,0 a7,7 0 0 1 -14,0 a7,7 0 0 1 -14,0 z" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M10.5,29 h27 a1.5,1.5 0 0 1 1.5,1.5 v2 a1.5,1.5 0 0 1 -1.5,1.5 h-27 a1.5,1.5 0 0 1 -1.5,-1.5 v-2 a1.5,1.5 0 0 1 1.5,-1.5 z" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M10.5,38 h16 a1.5,1.5 0 0 1 1.5,1.5 v2 a1.5,1.5 0 0 1 -1.5,1.5 h-16 a1.5,1.5 0 0 1 -1.5,-1.5 v-2 a1.5,1.5 0 0 1 1.5,-1.5 z" />
    </group>
</vector>
