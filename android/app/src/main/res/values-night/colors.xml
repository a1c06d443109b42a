<resources>
    <color name="background">#1A1612</color>
    <color name="accent">#E09971</color>
</resources>
