<!-- These match background and primary in src/theme/palettes.js. -->
<resources>
    <color name="background">#0D1117</color>
    <color name="primary">#00E592</color>
</resources>
