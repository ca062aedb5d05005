<resources>
    <color name="page">#0D111C</color>
    <bool name="is_light">false</bool>
</resources>
