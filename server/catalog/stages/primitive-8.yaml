# Arca (O Pino) to Santiago de Compostela
same_as: french-8
