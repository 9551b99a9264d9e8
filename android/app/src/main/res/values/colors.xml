<resources>
    <color name="background">#F6F7F9</color>
    <color name="accent">#C2410C</color>
</resources>
