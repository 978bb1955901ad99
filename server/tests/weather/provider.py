"""A loopback stand-in for MeteoGalicia, and synthetic responses in its documented formats."""

import json
import threading
from collections import Counter
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit


class MockProvider(ThreadingHTTPServer):
    """`responses` maps a path's last segment, without .action, to a body or to an HTTP status."""

    request_queue_size = 64

    def __init__(self, port=0):
        super().__init__(("127.0.0.1", port), ProviderHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.responses = build_responses()
        self.queries = {}
        self.request_names = []
        self.can_respond = threading.Event()
        self.can_respond.set()

    def count_requests(self):
        return Counter(self.request_names)


class ProviderHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        url = urlsplit(self.path)
        name = url.path.rsplit("/", 1)[-1].removesuffix(".action")
        self.server.request_names.append(name)
        self.server.queries[name] = dict(parse_qsl(url.query))
        if not self.server.can_respond.is_set():
            self.server.can_respond.wait()
            return
        response = self.server.responses.get(name, 404)
        self.send_response(response if isinstance(response, int) else 200)
        self.end_headers()
        self.wfile.write(response if isinstance(response, bytes) else json.dumps(response).encode())

    def log_message(self, *arguments):
        pass


def build_days(**fields):
    day = {"tMin": 9, "tMax": 19, "ceoDia": 118, "pchoiva": {"manha": 10, "tarde": 55}}
    days = [day | {"dataPredicion": f"2027-05-{date}T00:00:00"} | fields for date in range(18, 22)]
    return {"predConcello": {"listaPredDiaConcello": days}}


def build_hours(times):
    hours = [{"dataPredicion": time, "icoCeo": 203, "tMedia": 16} for time in times]
    return {"predHoraria": {"listaPredDiaHoraria": [{"listaPredHora": hours}]}}


def build_observation(**fields):
    observation = {"dataUTC": "2027-05-18T09:50:00", "temperatura": 14.2, "icoEstadoCeo": 111}
    return {"listaObservacionConcellos": [observation | fields]}


def build_warnings(*warnings):
    return {"listaDiaConcellos": [{"dia": 0, "listaAvisosConcellos": list(warnings)}]}


def build_warning(**fields):
    period = {"dataIni": "2027-05-19T15:00:00", "dataFin": "2027-05-19T21:00:00"}
    return {"idNivel": 1, "idTipoAlerta": 3} | period | fields


def build_reading(values, time="2027-05-18T09:50:00", station_id=1, validation_code=1):
    measures = [
        {"codigoParametro": parameter, "valor": value, "lnCodigoValidacion": validation_code}
        for parameter, value in values.items()
    ]
    return {"idEstacion": station_id, "instanteLecturaUTC": time, "listaMedidas": measures}


def build_point_forecast():
    def build_variable(name, **value):
        values = [{"timeInstant": "2027-05-18T12:00:00+02"} | value]
        return {"name": name, "moduleUnits": "kmh", "values": values}

    variables = [
        build_variable("sky_state", value="DRIZZLE"),
        build_variable("temperature", value=11),
        build_variable("wind", moduleValue=18),
        build_variable("precipitation_amount", value=1.5),
    ]
    return {"features": [{"properties": {"days": [{"variables": None}, {"variables": variables}]}}]}


def build_responses():
    """Station 1 is 1 km from (42.8, -7.6), station 2 is 8 km away and station 3 is 55 km away."""
    stations = [(1, 42.81), (2, 42.87), (3, 43.3)]
    last_hour = build_reading({"PP_SUM_1.5m": 0.4}, "2027-05-18T09:00:00")
    return {
        "jsonPredConcellos": build_days(),
        "jsonPredHorariaConcellos": build_hours(f"2027-05-18T{h}:00:00" for h in range(10, 14)),
        "observacionConcellos": build_observation(),
        "jsonAvisosConcellos": build_warnings(),
        "listaEstacionsMeteo": {
            "listaEstacionsMeteo": [
                {"idEstacion": station_id, "lat": lat, "lon": -7.6} for station_id, lat in stations
            ]
        },
        "ultimos10minEstacionsMeteo": {
            "listUltimos10min": [build_reading({"VV_AVG_10m": 3.3, "PP_SUM_1.5m": 0.1})]
        },
        "ultimosHorariosEstacions": {
            "listHorarios": [{"idEstacion": 1, "listaInstantes": [last_hour]}]
        },
        "getNumericForecastInfo": build_point_forecast(),
    }
