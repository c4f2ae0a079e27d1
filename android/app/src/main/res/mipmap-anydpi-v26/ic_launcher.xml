<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand_surface" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <!-- A themed icon uses only the alpha channel, so it shares the foreground image. -->
    <monochrome android:drawable="@mipmap/ic_launcher_foreground" />
</adaptive-icon>
