<resources>
    <!-- These repeat the colour tokens in src/theme. -->
    <color name="app_background">#F5F1E8</color>
    <color name="app_primary">#2E2559</color>
    <color name="app_surface">#FFFDF8</color>
    <color name="brand_background">#171238</color>
    <color name="brand_surface">#241C52</color>
</resources>
