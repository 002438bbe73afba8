<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Only what is listed is copied, so the secure store is left out. -->
<full-backup-content>
  <include domain="file" path="SQLite" />
  <include domain="file" path="media" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
