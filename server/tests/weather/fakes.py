from vieiro.weather.schemas import CurrentWeather, WeatherSnapshot


class FixedWeatherSource:
    def __init__(self, clock):
        self._clock = clock

    async def fetch_snapshot(self, place):
        return WeatherSnapshot(
            place_key=place.key,
            place_name=place.name,
            lat=place.lat,
            lng=place.lng,
            fetched_at=self._clock.now(),
            current=CurrentWeather(temp_c=14, symbol="clear", wind_ms=None, precip_mm=None),
            hours=[],
            days=[],
            warnings=[],
        )
