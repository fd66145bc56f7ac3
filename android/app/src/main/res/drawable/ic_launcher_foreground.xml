<?xml version="1.0" encoding="utf-8"?>
<!-- The Linkside mark, inside the 66 dp safe zone of adaptive icons and the launch screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.4"
        android:scaleY="1.4"
        android:translateX="20"
        android:translateY="19">
        <path
            android:pathData="M11,35a10,3.4 0 1,0 20,0a10,3.4 0 1,0 -20,0z"
            android:strokeColor="#C3E26B"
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
            android:fillColor="#C3E26B" />
    </group>
</vector>
