<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorPrimary">@color/brand</item>
    <!-- Colours the date and time dialogs, the text cursor and its handles. -->
    <item name="colorAccent">@color/brand</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:windowBackground">@color/page</item>
  </style>

  <style name="LaunchTheme" parent="Theme.SplashScreen">
    <item name="postSplashScreenTheme">@style/AppTheme</item>
    <item name="windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
    <item name="windowSplashScreenBackground">@color/page</item>
  </style>
</resources>
