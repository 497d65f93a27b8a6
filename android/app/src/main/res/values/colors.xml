<!-- These repeat assets/colors/palette.ts. -->
<resources>
    <color name="brand">#047683</color>
    <color name="primary">#047683</color>
    <color name="background">#F1F5F6</color>
</resources>
