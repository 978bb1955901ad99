import logging

from vieiro.access_log import install_access_log_filter


def test_request_is_logged_without_its_query_string(caplog):
    caplog.set_level(logging.INFO, logger="uvicorn.access")
    install_access_log_filter()
    arguments = ("127.0.0.1:4000", "GET", "/weather?lat=42.83&lng=-7.71", "1.1", 200)
    logging.getLogger("uvicorn.access").warning('%s - "%s %s HTTP/%s" %d', *arguments)
    assert caplog.messages == ['127.0.0.1:4000 - "GET /weather HTTP/1.1" 200']
