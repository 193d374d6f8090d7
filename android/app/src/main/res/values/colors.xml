<resources>
    <color name="sky">#3FB9F2</color>
    <color name="bar">#3FB9F2</color>
    <color name="action">#0A6FAE</color>
    <bool name="bar_is_light">true</bool>
</resources>
