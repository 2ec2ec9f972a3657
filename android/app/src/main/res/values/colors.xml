<!-- These repeat the tokens of src/assets/palette.js. -->
<resources>
    <color name="primary">#14181D</color>
    <color name="secondary">#BFE0F2</color>
    <color name="accent">#FFD23F</color>
    <color name="info">#1673B1</color>
    <color name="surface">#FFFFFF</color>
</resources>
