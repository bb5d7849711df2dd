<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#F5F5F7</color>
    <color name="accent">#13752F</color>
    <bool name="has_light_system_bars">true</bool>

    <!-- windowBackground is also the background of the launch screen. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:forceDarkAllowed">false</item>
        <item name="android:navigationBarColor">@color/page</item>
        <item name="android:statusBarColor">@color/page</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="android:windowLightNavigationBar">@bool/has_light_system_bars</item>
        <item name="android:windowLightStatusBar">@bool/has_light_system_bars</item>
    </style>
</resources>
