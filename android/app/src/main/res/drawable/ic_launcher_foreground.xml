<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="12" android:translateY="12">
        <path
            android:pathData="M13,15h22M13,23h14M13,31h6"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3.4" />
        <path
            android:pathData="M25,31l4,4l8,-9"
            android:strokeColor="#8FF0C0"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.6" />
    </group>
</vector>
