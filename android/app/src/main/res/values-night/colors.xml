<resources>
    <color name="app_background">#12101D</color>
    <color name="app_primary">#E4C27A</color>
    <color name="app_surface">#1D1A2D</color>
</resources>
