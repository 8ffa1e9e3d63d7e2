<resources>
    <color name="primary">#4DA2FF</color>
    <color name="window_background">#12151C</color>
</resources>
