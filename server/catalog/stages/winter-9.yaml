# Outeiro to Santiago de Compostela
same_as: silver-9
official: { km: 16.7, duration_min: 200, difficulty: low }
