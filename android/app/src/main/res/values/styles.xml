<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Visible from the end of the launch screen until React Native's first frame. -->
        <item name="android:windowBackground">@color/brand</item>
        <!-- Tints the text cursor, alert buttons, and the date and time dialogs. -->
        <item name="colorAccent">@color/link</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/brand</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>

</resources>
