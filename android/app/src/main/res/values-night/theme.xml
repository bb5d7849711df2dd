<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#000000</color>
    <color name="accent">#30D158</color>
    <bool name="has_light_system_bars">false</bool>
</resources>
