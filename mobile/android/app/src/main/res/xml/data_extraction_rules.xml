<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <!-- A diary without an account stays on the device. -->
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <!-- A direct transfer carries everything except the tokens, whose Keystore key cannot move. -->
    <device-transfer>
        <exclude domain="file" path="datastore/" />
    </device-transfer>
</data-extraction-rules>
