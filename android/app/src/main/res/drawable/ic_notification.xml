<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="40"
    android:viewportHeight="40">
    <group android:translateX="-8" android:translateY="-8.5">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M28,11a14,14 0,0 0,-14 14c0,10 14,21 14,21s14,-11 14,-21a14,14 0,0 0,-14 -14zM20.76,26.24l4.5,4.5a1.75,1.75 0,0 0,2.51 -0.04l8,-8.5a1.75,1.75 0,0 0,-2.54 -2.4l-6.77,7.19l-3.22,-3.23a1.75,1.75 0,0 0,-2.48 2.48z" />
    </group>
</vector>
