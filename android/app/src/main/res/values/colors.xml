<resources>
    <color name="background">#FAF6EF</color>
    <color name="primary">#1D4F45</color>
    <color name="launcher_background">#1D4F45</color>
</resources>
