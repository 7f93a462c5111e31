<resources>
    <color name="accent">#15803D</color>
    <color name="page_background">#F9FAFB</color>
</resources>
