<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#4FDCCE</color>
    <color name="background">#0F1518</color>
</resources>
