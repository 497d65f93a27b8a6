<resources>
    <color name="primary">#5CC8D4</color>
    <color name="background">#0A161B</color>
</resources>
