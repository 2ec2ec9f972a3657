<!--
  From Android 12, allowBackup does not cover a transfer to a new device. That device lacks the
  keystore key, so it could never decrypt the stored token.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
