from concurrent.futures import ThreadPoolExecutor


def run_concurrently(function, arguments):
    """Call `function` with each argument, each in its own thread, and return the results in order."""
    arguments = list(arguments)
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))
