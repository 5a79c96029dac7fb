<resources>
    <color name="background">#141311</color>
    <color name="primary">#8FD3BF</color>
</resources>
