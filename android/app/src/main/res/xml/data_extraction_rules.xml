<!-- Android 12 and later. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <!--
    The cards and photos are files, and RKStorage holds the settings. Notifee's database stays
    behind: on a new phone it would list reminders for which no alarm is set.
  -->
  <device-transfer>
    <include domain="file" path="." />
    <include domain="database" path="RKStorage" />
  </device-transfer>
</data-extraction-rules>
