<resources>
    <!-- The values of src/ui/theme.ts. -->
    <color name="app_background">#F7F2E8</color>
    <color name="app_accent">#1E4E7A</color>
</resources>
