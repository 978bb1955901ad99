<?xml version="1.0" encoding="utf-8"?>
<!-- The values come from common/src/tokens.ts. -->
<resources>
    <color name="accent">#00707A</color>
    <color name="background">#F6F3EB</color>
    <color name="hero">#00565E</color>
    <color name="highlight">#F5C518</color>
</resources>
