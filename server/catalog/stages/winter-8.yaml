# Bendoiro to Outeiro
same_as: silver-8
official: { km: 33.6, duration_min: 425, difficulty: medium }
