<resources>
    <!-- The values of src/ui/theme.ts. -->
    <color name="app_background">#15120E</color>
    <color name="app_accent">#96BEE6</color>
</resources>
