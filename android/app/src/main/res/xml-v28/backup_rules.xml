<!-- Android 9 to 11: the same rules as data_extraction_rules.xml. -->
<full-backup-content>
  <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
  <include domain="database" path="RKStorage" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
