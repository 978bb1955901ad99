# Arzúa to Arca (O Pino)
same_as: french-7
