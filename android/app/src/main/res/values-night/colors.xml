<resources>
    <color name="bar">#0B3550</color>
    <color name="action">#3FB9F2</color>
    <bool name="bar_is_light">false</bool>
</resources>
