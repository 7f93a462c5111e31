<resources>
    <color name="accent">#22C55E</color>
    <color name="page_background">#000000</color>
</resources>
