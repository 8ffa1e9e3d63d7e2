<resources>
    <color name="icon_background">#0065D4</color>
    <color name="primary">#0065D4</color>
    <color name="window_background">#F9F9FF</color>
</resources>
