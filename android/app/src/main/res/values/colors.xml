<!-- These match background and primary in src/theme/palettes.js. -->
<resources>
    <color name="background">#F1F5F9</color>
    <color name="primary">#1565D8</color>
</resources>
