export interface CloudBackup {}
