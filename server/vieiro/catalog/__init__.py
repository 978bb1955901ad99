"""The guidebook in server/catalog: its file formats and its reader."""
