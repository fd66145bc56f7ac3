<?xml version="1.0" encoding="utf-8"?>
<!-- The status bar icon. Android uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <group
        android:scaleX="1"
        android:scaleY="1"
        android:translateX="-6.5"
        android:translateY="-6">
        <path
            android:pathData="M11,35a10,3.4 0 1,0 20,0a10,3.4 0 1,0 -20,0z"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="2" />
        <path
            android:pathData="M22,35a8,3.4 0 1,0 16,0a8,3.4 0 1,0 -16,0z"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="2" />
        <path
            android:pathData="M18,35V10"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="2.4" />
        <path
            android:pathData="M19,10l15,6 -15,6z"
            android:fillColor="#FFFFFF" />
    </group>
</vector>
