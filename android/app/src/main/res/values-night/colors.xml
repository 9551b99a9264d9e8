<resources>
    <color name="background">#111214</color>
    <color name="accent">#FF8F52</color>
</resources>
