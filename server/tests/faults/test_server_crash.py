from contextlib import ExitStack

from tests.faults.assertions import assert_each_sale_exists_once
from tests.faults.writers import CONNECTION_ERROR, keep_posting_sales
from tests.servers import create_loopback_client, find_free_port, run_production_server


def test_acknowledged_sales_exist_once_after_the_server_is_killed(api, settings):
    port = find_free_port()
    with ExitStack() as exit_stack:
        process = exit_stack.enter_context(run_production_server(settings, port))
        api.http_client = exit_stack.enter_context(create_loopback_client(port))

        with keep_posting_sales(api) as writers:
            process.kill()
            process.wait()
            exit_stack.enter_context(run_production_server(settings, port))

        assert writers.failures == {CONNECTION_ERROR}
        assert_each_sale_exists_once(api, writers)
