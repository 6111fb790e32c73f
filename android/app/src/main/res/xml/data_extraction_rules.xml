<!-- Android 12 and later ignore allowBackup when moving to a new phone, which would copy the install id. -->
<data-extraction-rules>
  <device-transfer>
    <exclude domain="database" path="."/>
    <exclude domain="file" path="."/>
    <exclude domain="sharedpref" path="."/>
  </device-transfer>
</data-extraction-rules>
