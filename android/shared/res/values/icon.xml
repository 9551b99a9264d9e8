<resources>
    <color name="icon_background">#C2410C</color>
</resources>
