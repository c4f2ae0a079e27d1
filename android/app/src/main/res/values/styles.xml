<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The system splash screen of Android 12 and later. -->
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/brand_background</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_logo</item>

        <!-- The same image, visible on every version until the first React frame covers it. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/brand_background</item>
        <item name="android:navigationBarColor">@color/brand_background</item>

        <!-- The time picker, text cursor and selection handles. -->
        <item name="colorAccent">@color/app_primary</item>
        <item name="android:colorBackground">@color/app_background</item>
        <item name="android:colorBackgroundFloating">@color/app_surface</item>

        <!-- AppCompat's own drawable can throw a NullPointerException in a TextInput. -->
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>
</resources>
