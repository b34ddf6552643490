export interface ReadingTables {}
