package api_test

import (
	"bytes"
	"cmp"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

type proxyMode string

const (
	modeForwarding proxyMode = "forwarding"
	// modeClosing closes every connection, like a stopped process.
	modeClosing proxyMode = "closing"
	// modeUnresponsive discards all data, like a network partition.
	modeUnresponsive proxyMode = "unresponsive"
)

// proxyTrigger switches a proxy to modeClosing once a request contains marker.
type proxyTrigger struct {
	marker string
	// isRequestDelivered lets the service execute that request; only its response is lost.
	isRequestDelivered bool
}

// faultProxy is a TCP proxy that simulates the outage of a service without affecting the service.
type faultProxy struct {
	t             *testing.T
	address       *net.TCPAddr
	targetAddress string

	mutex       sync.Mutex
	mode        proxyMode
	trigger     *proxyTrigger
	connections []net.Conn
	// triggeredConnection is the service connection whose next response starts the outage.
	triggeredConnection net.Conn
}

func startProxy(t *testing.T, targetAddress string) *faultProxy {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })

	proxy := &faultProxy{
		t: t, address: listener.Addr().(*net.TCPAddr), targetAddress: targetAddress, mode: modeForwarding,
	}
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			go proxy.handleConnection(client)
		}
	}()
	return proxy
}

// interceptURL starts a proxy to the service at *serviceURL, and points *serviceURL at the proxy.
func interceptURL(t *testing.T, serviceURL *string) *faultProxy {
	parsedURL, err := url.Parse(*serviceURL)
	require.NoError(t, err)
	defaultPorts := map[string]string{"postgres": "5432", "postgresql": "5432", "redis": "6379"}
	port := cmp.Or(parsedURL.Port(), defaultPorts[parsedURL.Scheme])

	proxy := startProxy(t, net.JoinHostPort(parsedURL.Hostname(), port))
	parsedURL.Host = proxy.address.String()
	*serviceURL = parsedURL.String()
	return proxy
}

// startOutage ends before the server stops, so that the test's cleanup waits for no timeout.
func (p *faultProxy) startOutage(mode proxyMode) {
	p.t.Cleanup(p.endOutage)
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.setMode(mode)
}

func (p *faultProxy) scheduleOutage(trigger proxyTrigger) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.trigger = &trigger
}

func (p *faultProxy) endOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.mode != modeForwarding {
		p.setMode(modeForwarding)
	}
}

// setMode requires the caller to hold mutex.
func (p *faultProxy) setMode(mode proxyMode) {
	p.mode, p.trigger = mode, nil
	if mode != modeUnresponsive {
		for _, connection := range p.connections {
			connection.Close()
		}
		p.connections = nil
	}
}

func (p *faultProxy) handleConnection(client net.Conn) {
	service, err := net.Dial("tcp", p.targetAddress)
	if err != nil {
		client.Close()
		return
	}
	p.mutex.Lock()
	p.connections = append(p.connections, client, service)
	p.mutex.Unlock()

	go p.copyData(client, service)
	p.copyData(service, client)
}

func (p *faultProxy) copyData(source, destination net.Conn) {
	defer destination.Close()
	buffer := make([]byte, 64<<10)
	for {
		byteCount, err := source.Read(buffer)
		if err == nil && p.shouldForward(source, destination, buffer[:byteCount]) {
			_, err = destination.Write(buffer[:byteCount])
		}
		if err != nil {
			return
		}
	}
}

func (p *faultProxy) shouldForward(source, destination net.Conn, data []byte) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()

	isRequest := source.LocalAddr().String() == p.address.String()
	isTriggered := isRequest && p.trigger != nil && bytes.Contains(data, []byte(p.trigger.marker))
	if isTriggered && p.trigger.isRequestDelivered {
		p.triggeredConnection = destination
	} else if isTriggered || source == p.triggeredConnection || p.mode == modeClosing {
		p.setMode(modeClosing)
	}
	return p.mode == modeForwarding
}
