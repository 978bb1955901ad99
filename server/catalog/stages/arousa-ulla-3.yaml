# Padrón to Santiago de Compostela
same_as: portuguese-6
official: { difficulty: medium }
